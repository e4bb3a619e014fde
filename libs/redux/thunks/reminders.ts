import type { Reminder } from '../../core/reminders';
import type { AppThunk } from '../types';
import { writeTable } from './write';

export function saveReminder(reminder: Reminder): AppThunk<boolean> {
  return writeTable('reminders', repository => repository.save(reminder));
}

export function deleteReminder(reminderId: string): AppThunk<boolean> {
  return writeTable('reminders', repository => repository.remove(reminderId));
}
