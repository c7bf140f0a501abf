import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncValue } from '../../components/useAsyncValue';
import { normalizeWebUrl } from '../../network/webUrl';
import { useServices } from '../../services/ServicesContext';

const AD_TIMEOUT_MS = 2000;
const PROMOTION_ROTATION_MS = 60_000;

/** Resolves with null, as for no fill, when the ad is late or has no web address. */
async function requestUsableAd(ads) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, AD_TIMEOUT_MS, null);
  });
  const ad = await Promise.race([ads.requestAd(), timeout]).finally(() => clearTimeout(timer));
  const url = ad && normalizeWebUrl(ad.url);
  return url ? { title: ad.title, text: ad.text, actionLabel: ad.actionLabel, url } : null;
}

/** Returns `{ isAd, title, text, actionLabel, url, routeName }`, or null until the ad network has answered. */
export function useBannerContent() {
  const { t } = useTranslation();
  const { ads, promotions, getTime } = useServices();
  const { value: ad, isLoading } = useAsyncValue(() => requestUsableAd(ads));
  const [promotionIndex] = useState(() => Math.floor(getTime() / PROMOTION_ROTATION_MS) % promotions.length);

  if (isLoading) return null;
  if (ad) return { isAd: true, ...ad };
  const { messageKey, url, routeName } = promotions[promotionIndex];
  return {
    isAd: false,
    title: t(`${messageKey}.title`),
    text: t(`${messageKey}.text`),
    actionLabel: t(`${messageKey}.actionLabel`),
    url,
    routeName,
  };
}
