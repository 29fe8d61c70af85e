import fs from 'node:fs';
import path from 'node:path';

const BILLING_FUNCTIONS = [
  'getProducts',
  'purchaseProduct',
  'getActivePurchases',
  'restorePurchases',
];

// No compiler relates these string names to the types in each module's index.ts.
test.each([
  ['frame-reader/ios/FrameReaderModule.swift', ['FrameReader', 'readPixels']],
  [
    'frame-reader/android/src/main/java/com/sayfari/framereader/FrameReaderModule.kt',
    ['FrameReader', 'readPixels'],
  ],
  ['store-billing/ios/StoreBillingModule.swift', ['StoreBilling', ...BILLING_FUNCTIONS]],
  [
    'store-billing/android/src/main/java/com/sayfari/storebilling/StoreBillingModule.kt',
    ['StoreBilling', ...BILLING_FUNCTIONS],
  ],
])(
  '%s exports the module and function names that JavaScript calls',
  (sourcePath, expectedNames) => {
    const source = fs.readFileSync(path.join(__dirname, sourcePath), 'utf8');

    const names = [...source.matchAll(/\b(?:Name|AsyncFunction)\("(\w+)"\)/g)].map(
      ([, name]) => name,
    );

    expect(names).toEqual(expectedNames);
  },
);
