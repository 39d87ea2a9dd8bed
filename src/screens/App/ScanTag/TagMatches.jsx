import { useTranslation } from 'react-i18next';

import { Text } from '@components/atoms/Text';
import { CardLine, ListCard } from '@components/molecules/ListCard';
import { Notice } from '@components/molecules/Notice';
import { describeLight, getFaultStatePill } from '@i18n/describeLight';

const MAX_LISTED_COUNT = 10;

/** The outcome of a tag that did not name exactly one light. */
export function TagMatches({ text, lights, isExact, onChoose }) {
  const { t } = useTranslation('scanTag');
  if (lights.length === 0)
    return <Notice tone="danger" title={t('unknownTitle')} message={t('unknownMessage', { text })} />;
  const hiddenCount = lights.length - MAX_LISTED_COUNT;
  return (
    <>
      <Notice
        title={t(isExact ? 'severalTitle' : 'similarTitle', { text, count: lights.length })}
        message={t('choose')}
      />
      {lights.slice(0, MAX_LISTED_COUNT).map((light) => (
        <ListCard
          key={light.id}
          title={light.code}
          pill={getFaultStatePill(t, light.faultState)}
          onPress={() => onChoose(light)}
        >
          <CardLine>{describeLight(t, light) || t('lights:light')}</CardLine>
          {light.serial ? <CardLine>{t('serial', { serial: light.serial })}</CardLine> : null}
        </ListCard>
      ))}
      {hiddenCount > 0 && <Text color="textSecondary">{t('hiddenCount', { count: hiddenCount })}</Text>}
    </>
  );
}
