import type { GradientName } from '../../../libs/styles';

const GRADIENTS_BY_PERSON: Record<string, GradientName> = {
  prophet: 'day',
  fatima: 'twilight',
  hasan: 'day',
  husayn: 'crimson',
  mahdi: 'day',
};

export function getPersonGradient(personId: string): GradientName {
  return GRADIENTS_BY_PERSON[personId] ?? 'indigo';
}
