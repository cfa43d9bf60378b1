import type { VisibleConcern } from '@domain/contracts/analyzeSkin';
import { needsGentleCare, type SkinAnswers } from '@domain/profile/profile';
import { ACTIVES, isStrongActive, type ActiveId } from '@domain/routine/actives';
import { PERIOD_LABELS, type Period, type RoutinePlans } from '@domain/routine/routine';
import { formatList } from '@domain/text/phrases';

type ConcernType = VisibleConcern['type'];

const MAX_ADVISED_CONCERNS = 3;

interface ConcernAdvice {
  /** The concern as it reads in the middle of a sentence. */
  noun: string;
  /** The advice when no treatment in the routines covers the concern. It names no strong active. */
  withoutTreatment: string;
}

const CONCERN_ADVICE: Record<ConcernType, ConcernAdvice> = {
  dryness: {
    noun: 'dry-looking skin',
    withoutTreatment:
      'For dry-looking skin, put your moisturiser on while your face is still damp.',
  },
  oiliness: {
    noun: 'shine',
    withoutTreatment:
      'For shine, cleanse morning and evening and keep your moisturiser layer thin.',
  },
  acne: {
    noun: 'red spots',
    withoutTreatment:
      'Cleanse gently over red spots, and add acne to your profile if they keep coming back.',
  },
  darkSpots: {
    noun: 'dark spots',
    withoutTreatment: 'Sun deepens dark spots, so wear your morning sunscreen on cloudy days too.',
  },
  redness: {
    noun: 'redness',
    withoutTreatment: 'For redness, rinse your cleanser off with lukewarm water and pat dry.',
  },
  wrinkles: {
    noun: 'lines',
    withoutTreatment: 'Lines look softer on moisturised skin, so keep up your evening moisturiser.',
  },
};

const NO_CONCERN_ADVICE = 'Nothing stands out in this photo, so keep your routine as it is.';
const SUNSCREEN_ADVICE = 'Finish every morning with sunscreen to help keep your tone even.';
const RESCAN_ADVICE = 'Scan again in a week, in the same light, for a fair comparison.';

interface Treatment {
  period: Period;
  activeId: ActiveId;
}

/** The treatments that may be recommended, evening first, since it holds the leading active. */
function listTreatments(profile: SkinAnswers, routines: RoutinePlans): Treatment[] {
  return (['PM', 'AM'] as const)
    .flatMap((period) =>
      routines[period].flatMap(({ activeIngredientId: activeId }) =>
        activeId ? [{ period, activeId }] : [],
      ),
    )
    .filter(({ activeId }) => !(needsGentleCare(profile) && isStrongActive(activeId)));
}

function describeTreatment({ period, activeId }: Treatment, types: ConcernType[]): string {
  const { name, resultWeeks } = ACTIVES[activeId];
  const nouns = formatList(types.map((type) => CONCERN_ADVICE[type].noun));
  const periodName = PERIOD_LABELS[period].toLowerCase();
  return `The ${name} in your ${periodName} routine may help with ${nouns} in ${resultWeeks.join(' to ')} weeks.`;
}

/** Returns 2 to 4 sentences for `concerns`, which are ordered strongest first. */
export function createRecommendations(
  concerns: readonly VisibleConcern[],
  profile: SkinAnswers,
  routines: RoutinePlans,
): string[] {
  const types = concerns.slice(0, MAX_ADVISED_CONCERNS).map(({ type }) => type);
  if (types.length === 0) return [NO_CONCERN_ADVICE, SUNSCREEN_ADVICE, RESCAN_ADVICE];

  const treatments = listTreatments(profile, routines);
  const findTreatment = (type: ConcernType): Treatment | undefined =>
    treatments.find(({ activeId }) => ACTIVES[activeId].helpsWith.includes(type));
  const sentences = types.map((type) => {
    const treatment = findTreatment(type);
    if (!treatment) return CONCERN_ADVICE[type].withoutTreatment;
    const treatedTypes = types.filter((otherType) => findTreatment(otherType) === treatment);
    return describeTreatment(treatment, treatedTypes);
  });
  return [...new Set(sentences), RESCAN_ADVICE];
}
