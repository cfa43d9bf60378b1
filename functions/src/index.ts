import { initializeApp } from 'firebase-admin/app';

initializeApp();

export { analyzeSkin } from './callables/analyzeSkin';
export { coachReply } from './callables/coachReply';
export { deleteAccount } from './callables/deleteAccount';
export { rateIngredients } from './callables/rateIngredients';
export { recognizeLabel } from './callables/recognizeLabel';
export { weeklyPlan } from './callables/weeklyPlan';
