/** The subscription products, with the same identifiers in App Store Connect and Play Console. */
export const PRODUCT_IDS = {
  yearly: 'com.sayfari.app.yearly',
  monthly: 'com.sayfari.app.monthly',
} as const;
