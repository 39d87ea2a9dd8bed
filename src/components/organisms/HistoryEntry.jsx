import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { TimelineEntry } from '@components/molecules/TimelineEntry';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useFormat } from '@hooks/useFormat';
import { describeRecord, getSyncStatePill } from '@i18n/describeRecord';
import { joinParts } from '@i18n/joinParts';
import { spacing } from '@themes/tokens';

import { PhotoGrid } from './PhotoGrid';

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, marginTop: spacing.xs },
  button: { alignSelf: 'flex-start', paddingHorizontal: spacing.md },
});

/** Every event of a fault carries the fault's photos; only the report shows them. */
function getOwnPhotoKeys({ kind, record }) {
  return kind === 'fault_event' && record.type !== 'reported' ? [] : (record.photoKeys ?? []);
}

function EntryFooter({ entry, airportId, action }) {
  const getErrorMessage = useErrorMessage();
  const photoKeys = getOwnPhotoKeys(entry);
  if (photoKeys.length === 0 && !entry.error && !action) return null;
  return (
    <View style={styles.footer}>
      <PhotoGrid airportId={airportId} photoKeys={photoKeys} />
      {entry.error && <Notice tone="danger" message={getErrorMessage(entry.error)} />}
      {action && <Button variant="outline" size="compact" style={styles.button} {...action} />}
    </View>
  );
}

/**
 * One record in a history: what was done, by whom and when.
 *
 * @param {object} props
 * @param {boolean} [props.showsLightCode] For a list of several lights under day headings: the light's code
 *   is the title, and the day is left out.
 * @param {object} [props.action] The props of a Button under the entry.
 */
export function HistoryEntry({ entry, airportId, isLast, showsLightCode = false, action, onPress }) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const { icon, tone, title, detail, note, outcome, attribution } = describeRecord({ t, format }, entry);
  const formatTime = showsLightCode ? format.formatTime : format.formatDayAndTime;
  const lightCode = showsLightCode ? entry.lightCode : null;
  const summary = lightCode ? joinParts(title, detail) : detail;
  return (
    <TimelineEntry
      icon={icon}
      tone={tone}
      title={lightCode ?? title}
      pill={getSyncStatePill(t, entry.syncState) ?? (outcome ? { tone, label: outcome } : null)}
      isLast={isLast}
      onPress={onPress}
      footer={<EntryFooter entry={entry} airportId={airportId} action={action} />}
    >
      {summary ? <Text>{summary}</Text> : null}
      {note ? <Text>{t('quotedNote', { note })}</Text> : null}
      <Text variant="label" color="textSecondary">
        {attribution ?? joinParts(formatTime(entry.occurredAt), entry.userName)}
      </Text>
      {entry.record.isFutureDated && (
        <Text variant="label" color="warning">
          {t('futureDated')}
        </Text>
      )}
    </TimelineEntry>
  );
}
