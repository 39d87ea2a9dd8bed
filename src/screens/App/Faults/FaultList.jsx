import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/molecules/EmptyState';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { SearchableList } from '@components/organisms/SearchableList';
import { FAULT_SORT_ORDERS, groupFaultsByStatus, searchFaults, sortFaults } from '@domain/faultList';
import { useFormat } from '@hooks/useFormat';
import { describeFaultCategory, getFaultStatusPill } from '@i18n/describeFault';

import { FaultCard } from './FaultCard';

function StatusFilter({ faultsByStatus, ...controlProps }) {
  const { t } = useTranslation('faults');
  const { formatNumber } = useFormat();
  const options = Object.entries(faultsByStatus).map(([status, faults]) => ({
    value: status,
    label: getFaultStatusPill(t, status).label,
    figure: formatNumber(faults.length),
  }));
  return <SegmentedControl label={t('statusFilter')} options={options} {...controlProps} />;
}

function SortControl(controlProps) {
  const { t } = useTranslation('faults', { keyPrefix: 'sort' });
  const options = FAULT_SORT_ORDERS.map((value) => ({ value, label: t(value) }));
  return <SegmentedControl label={t('label')} options={options} {...controlProps} />;
}

function EmptyFaultList({ status, isFiltered, matchCount, onClearSearch }) {
  const { t } = useTranslation('faults');
  if (!isFiltered) {
    return (
      <EmptyState
        icon="check-circle-outline"
        title={t(`empty.${status}.title`)}
        message={t(`empty.${status}.message`)}
      />
    );
  }
  return (
    <EmptyState
      icon="magnify"
      title={t('noMatch.title')}
      message={t(matchCount > 0 ? 'noMatch.otherStatus' : 'noMatch.message')}
      action={{ label: t('noMatch.showAll'), onPress: onClearSearch }}
    />
  );
}

/** Lists the `faults` of one status. The count of each status follows the search. */
export function FaultList({ faults, onOpenFault }) {
  const { t } = useTranslation('faults');
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState('open');
  const [sortOrder, setSortOrder] = useState('newest');

  const matches = useMemo(() => {
    const getCategoryLabel = (category) => describeFaultCategory(t, category).label;
    return sortFaults(searchFaults(faults, { searchText, getCategoryLabel }), sortOrder);
  }, [faults, searchText, sortOrder, t]);
  const faultsByStatus = useMemo(() => groupFaultsByStatus(matches), [matches]);

  return (
    <SearchableList
      items={faultsByStatus[status]}
      search={{ label: t('search'), value: searchText, onChangeText: setSearchText }}
      optionsButton={{ icon: 'swap-vertical', label: t('sort.toggle') }}
      renderHeader={(showsOptions) => (
        <>
          {showsOptions && <SortControl value={sortOrder} onChange={setSortOrder} />}
          <StatusFilter faultsByStatus={faultsByStatus} value={status} onChange={setStatus} />
        </>
      )}
      renderItem={(fault) => <FaultCard fault={fault} onPress={() => onOpenFault(fault)} />}
      emptyState={
        <EmptyFaultList
          status={status}
          isFiltered={matches.length < faults.length}
          matchCount={matches.length}
          onClearSearch={() => setSearchText('')}
        />
      }
    />
  );
}
