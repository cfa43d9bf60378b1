import type { SymptomReport } from './symptomReport';

function hasDeathWish({ has, hasNear }: SymptomReport): boolean {
  return (
    has('ownDeath', 'deathWish', 'hopelessness') ||
    hasNear('living', 3, 'despair') ||
    hasNear('existence', 6, 'rejection') ||
    hasNear('death', 5, 'contemplation')
  );
}

function hasSuicidePlan({ has, hasNear }: SymptomReport): boolean {
  return (
    has('suicidalIntent') ||
    hasNear('finality', 8, 'resignation', 'farewell') ||
    hasNear('lethalMeans', 8, 'selfDirection') ||
    (hasNear('impact', 4, 'hazard') && has('intent')) ||
    (hasNear('allAtOnce', 10, 'medicine') && has('contemplation')) ||
    (has('poisoning') && has('deliberateness'))
  );
}

function hasSelfInjury({ has, hasNear }: SymptomReport): boolean {
  if (has('selfInjury')) return true;
  if (has('shaving')) return false;
  return has('cuttingSelf') || (hasNear('violence', 2, 'self') && !has('joking'));
}

export function hasSelfHarm(report: SymptomReport): boolean {
  return hasDeathWish(report) || hasSuicidePlan(report) || hasSelfInjury(report);
}
