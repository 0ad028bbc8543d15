import type {
  ImagePicker,
  ImagePickResult,
} from '@standbook/frontend/src/platform';

export interface FakeImagePicker extends ImagePicker {
  /** Answers the next call with `result`, without opening a file chooser. */
  enqueueResult(result: ImagePickResult): void;
  getSettingsOpenCount(): number;
}

export function createFakeImagePicker(
  chooseImages: () => Promise<ImagePickResult>,
): FakeImagePicker {
  const results: ImagePickResult[] = [];
  let settingsOpenCount = 0;
  return {
    pickImages: async () => results.shift() ?? chooseImages(),
    async openSettings() {
      settingsOpenCount += 1;
    },
    enqueueResult: (result) => results.push(result),
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
