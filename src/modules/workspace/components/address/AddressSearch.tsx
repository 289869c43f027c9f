import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../config/theme';
import type { Address } from '../../../../services/api';
import { useAccount, useAppStore } from '../../../../store/hooks';
import { Card, EmptyState, IconAvatar, ItemList, ListRow } from '../../../common/components';
import { useDebouncedValue } from '../../../common/hooks/useDebouncedValue';
import SearchOverlay from '../SearchOverlay';

const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 300;

interface AddressSearchProps {
  onChoose: (address: Address) => void;
  onClose: () => void;
}

export default function AddressSearch({ onChoose, onClose }: AddressSearchProps) {
  const { t } = useTranslation();
  const { api } = useAccount().services;
  const isOnline = useAppStore((state) => state.isOnline);
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  const canSearch = isOnline && query.length >= MIN_QUERY_LENGTH;
  const { data, error, refetch } = useQuery({
    queryKey: ['addresses', query],
    queryFn: ({ signal }) => api.searchAddresses(query, signal),
    enabled: canSearch,
    // The results come from the server, so a change of the stored data must not repeat the request.
    staleTime: 'static',
  });

  const renderEmptyState = () => {
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-off"
          tone="neutral"
          title={t('search.address.offlineTitle')}
          message={t('map.toolbar.addressOffline')}
        />
      );
    }
    if (!canSearch) {
      return (
        <EmptyState icon="signpost" title={t('search.address.idleTitle')} message={t('search.address.idleMessage')} />
      );
    }
    return (
      <EmptyState
        icon="search-off"
        tone="neutral"
        title={t('search.address.noneTitle')}
        message={t('search.address.noneMessage')}
      />
    );
  };

  return (
    <SearchOverlay
      title={t('search.address.title')}
      fieldLabel={t('search.address.field')}
      text={text}
      onChangeText={setText}
      onClose={onClose}
    >
      <ItemList
        items={canSearch ? data : []}
        getKey={(address) => `${address.label}/${address.longitude}/${address.latitude}`}
        renderItem={(address) => (
          <Card onPress={() => onChoose(address)} style={styles.card} testID="address-row">
            <ListRow title={address.label} leading={<IconAvatar icon="place" size={40} />} hasChevron />
          </Card>
        )}
        emptyState={renderEmptyState()}
        failure={canSearch && error ? { error, onRetry: () => void refetch() } : null}
      />
    </SearchOverlay>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
});
