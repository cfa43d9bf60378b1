import type { SkinAnswers } from '@domain/profile/profile';
import { addDays } from '@domain/time/localDate';
import { getRoutineDate, toEpochMs } from '@domain/time/zonedTime';

import type { Database } from '@/store/database';
import { addLabel } from '@/store/scanRecords';
import type { StoreServices } from '@/store/storeServices';

import { rateLabelText } from '../../functions/src/ingredients/rateLabelText';

/** Invented products. The moisturiser is the one on the sample label photo. */
export const SAMPLE_LISTS = {
  moisturiser:
    'Aqua, Glycerin, Niacinamide, Caprylic/Capric Triglyceride, Cetearyl Alcohol, Isopropyl Myristate, Dimethicone, Squalane, Panthenol, Glyceryl Stearate, PEG-100 Stearate, Sodium Hyaluronate, Ceramide NP, Allantoin, Aloe Barbadensis Leaf Juice, Tocopherol, Xanthan Gum, Disodium EDTA, Phenoxyethanol, Ethylhexylglycerin, Parfum, Limonene, Linalool',
  toner: 'Aqua, Glycolic Acid, Glycerin, Propanediol, Zinc PCA, Sodium Hydroxide, Phenoxyethanol',
  serum: 'Aqua, Niacinamide, Pentylene Glycol, Zinc PCA, Xanthan Gum, Phenoxyethanol',
};

const SAMPLE_PRODUCTS = [
  { productName: 'Tarn & Fell Daily Face Moisturiser', rawText: SAMPLE_LISTS.moisturiser },
  { productName: 'Oil control serum', rawText: SAMPLE_LISTS.serum },
  { productName: 'Exfoliating toner', rawText: SAMPLE_LISTS.toner },
];

/** Saves a label rated for `profile` on each of the `labelCount` days before today. */
export async function seedLabels(
  { clock, system }: StoreServices,
  database: Database,
  profile: SkinAnswers,
  labelCount: number,
): Promise<void> {
  const now = clock.getNow();
  for (let labelIndex = 0; labelIndex < labelCount; labelIndex++) {
    const product = SAMPLE_PRODUCTS[labelIndex % SAMPLE_PRODUCTS.length]!;
    const date = addDays(getRoutineDate(now), -1 - labelIndex);
    await addLabel(database, {
      ...product,
      id: system.createId(),
      takenAt: new Date(toEpochMs(date, '18:00', now.timeZone)).toISOString(),
      date,
      items: rateLabelText(product.rawText, profile),
      profile,
    });
  }
}
