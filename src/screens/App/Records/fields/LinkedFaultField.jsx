import { useTranslation } from 'react-i18next';

import { Checkbox } from '@components/atoms/Checkbox';
import { Text } from '@components/atoms/Text';
import { FormCard } from '@components/molecules/FormCard';
import { Notice } from '@components/molecules/Notice';
import { SelectField } from '@components/molecules/SelectField';
import { isFaultUnresolved } from '@domain/faults';
import { useFormat } from '@hooks/useFormat';
import { describeFaultCategory } from '@i18n/describeFault';
import { joinParts } from '@i18n/joinParts';

import { useFormField } from './useFormField';

/** Offers to resolve the linked fault, and says when saving will leave it in progress instead. */
function ResolutionChoice({ isIncomplete }) {
  const { t } = useTranslation('records', { keyPrefix: 'linkedFault' });
  const { value: resolvesFault, setValue } = useFormField('resolvesFault');
  return (
    <>
      <Checkbox label={t('resolve')} isChecked={resolvesFault} onChange={setValue} />
      {resolvesFault && isIncomplete && <Notice title={t('cannotResolve')} message={t('willProgress')} />}
      {!resolvesFault && <Text color="textSecondary">{t('willProgress')}</Text>}
    </>
  );
}

/** @param {{faults: object[], actionId: string, isIncomplete: boolean}} props */
export function LinkedFaultField({ faults, actionId, isIncomplete }) {
  const { t } = useTranslation('records');
  const { formatDayAndTime } = useFormat();
  const { value: faultId, setValue } = useFormField('faultId');
  const label = t('linkedFault.label');

  // An edited action has already been applied to its fault, and may be what resolved it.
  const acceptsAction = (fault) => isFaultUnresolved(fault) || fault.events.at(-1).actionId === actionId;
  const linkedFault = faults.find((fault) => fault.id === faultId);
  const listedFaults = faults.filter(
    (fault) => fault === linkedFault || (fault.isLinkable && acceptsAction(fault)),
  );
  const discardedNotice = faultId !== null && !linkedFault && <Notice message={t('linkedFault.discarded')} />;
  if (listedFaults.length === 0) {
    return <FormCard title={label} hint={t('linkedFault.noOpenFault')} footer={discardedNotice} />;
  }

  const options = [
    { value: null, label: t('linkedFault.none') },
    ...listedFaults.map(({ id, category, reportedAt }) => ({
      value: id,
      label: joinParts(describeFaultCategory(t, category).label, formatDayAndTime(reportedAt)),
    })),
  ];
  const hint = linkedFault ? undefined : t('linkedFault.openCount', { count: listedFaults.length });
  return (
    <FormCard title={label} hint={hint} footer={discardedNotice}>
      <SelectField label={label} options={options} value={linkedFault?.id ?? null} onChange={setValue} />
      {linkedFault?.isRefused && <Notice message={t('linkedFault.refused')} />}
      {linkedFault &&
        (acceptsAction(linkedFault) ? (
          <ResolutionChoice isIncomplete={isIncomplete} />
        ) : (
          <Notice tone="neutral" message={t('linkedFault.alreadyResolved')} />
        ))}
    </FormCard>
  );
}
