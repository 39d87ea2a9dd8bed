import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@components/molecules/Notice';
import { spacing } from '@themes/tokens';

import { AirfieldMap } from './AirfieldMap';

const styles = StyleSheet.create({ notice: { margin: spacing.sm } });

/** Shows the plan of an airport whose register has not been imported yet. */
export function PlanWithoutLights({ airport, lights, mapView }) {
  const { t } = useTranslation('map');
  return (
    <>
      <AirfieldMap airport={airport} lights={lights} view={mapView.view} />
      <Notice
        tone="neutral"
        icon="lightbulb-off-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        style={styles.notice}
      />
    </>
  );
}
