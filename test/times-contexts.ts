import { PLACES } from '../dev/fakes/phone-state';

export const KARBALA = { ...PLACES.karbala, methodId: 'jafari' };
export const LONDON = { ...PLACES.london, methodId: 'jafari' };
export const PARIS = { ...PLACES.paris, methodId: 'jafari' };
