import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { TimelineEntry } from '@components/molecules/TimelineEntry';
import { VoidSummary } from '@components/molecules/VoidSummary';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useFormat } from '@hooks/useFormat';
import { describeRecord, getSyncStatePill } from '@i18n/describeRecord';
import { joinParts } from '@i18n/joinParts';
import { spacing } from '@themes/tokens';

import { PhotoGrid } from './PhotoGrid';

const styles = StyleSheet.create({
  provenance: { flexShrink: 1, gap: 2 },
  secondaryRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 2,
  },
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
 * @param {object} [props.secondaryAction] The props of a rarely used Button, beside the time and author.
 */
export function HistoryEntry({
  entry,
  airportId,
  isLast,
  showsLightCode = false,
  action,
  secondaryAction,
  onPress,
}) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const { icon, tone, title, detail, note, outcome, attribution } = describeRecord({ t, format }, entry);
  const formatTime = showsLightCode ? format.formatTime : format.formatDayAndTime;
  const lightCode = showsLightCode ? entry.lightCode : null;
  const isVoided = Boolean(entry.record.void);
  const summary = lightCode ? joinParts(title, detail) : detail;
  const provenance = (
    <View style={styles.provenance}>
      <Text variant="label" color="textSecondary">
        {attribution ?? joinParts(formatTime(entry.occurredAt), entry.userName)}
      </Text>
      <VoidSummary summary={entry.record.void} />
      {entry.record.isFutureDated && (
        <Text variant="label" color="warning">
          {t('futureDated')}
        </Text>
      )}
    </View>
  );

  return (
    <TimelineEntry
      icon={icon}
      tone={tone}
      title={lightCode ?? title}
      pill={getSyncStatePill(t, entry.syncState) ?? (outcome ? { tone, label: outcome } : null)}
      isStruck={isVoided}
      isLast={isLast}
      onPress={onPress}
      footer={
        <>
          {secondaryAction && (
            <View style={styles.secondaryRow}>
              {provenance}
              <Button variant="text" size="compact" {...secondaryAction} />
            </View>
          )}
          <EntryFooter entry={entry} airportId={airportId} action={action} />
        </>
      }
    >
      {summary ? <Text isStruck={isVoided}>{summary}</Text> : null}
      {note ? <Text isStruck={isVoided}>{t('quotedNote', { note })}</Text> : null}
      {!secondaryAction && provenance}
    </TimelineEntry>
  );
}
