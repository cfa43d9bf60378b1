import { Asset } from 'expo-asset';

const SAMPLE_MODULES = {
  selfie: require('../samples/selfie.jpg'),
  label: require('../samples/label.jpg'),
};

export type SampleName = keyof typeof SAMPLE_MODULES;

export function getSampleUri(name: SampleName): string {
  return Asset.fromModule(SAMPLE_MODULES[name]).uri;
}
