import { defineCallable } from './defineCallable';
import { checkQuota, QUOTAS, runWithQuota } from './quota';

export const recognizeLabel = defineCallable('recognizeLabel', {
  resources: { memory: '1GiB', cpu: 2, concurrency: 1 },
  requiresPro: false,
  async handle({ imageBase64 }, caller) {
    if (!caller.isPro) await checkQuota(caller, QUOTAS.ingredientRatings);
    const { result } = await runWithQuota(caller, QUOTAS.labelRecognitions, async () => {
      const { recognizeLabelText } = await import('../label/recognizeLabelText');
      return recognizeLabelText(Buffer.from(imageBase64, 'base64'));
    });
    return { text: result };
  },
});
