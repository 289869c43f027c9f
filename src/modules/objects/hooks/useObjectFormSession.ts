import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';

import { useAccount, useAccountQuery, usePlatform } from '../../../store/hooks';
import { useFormat } from '../../common/hooks/useFormat';
import { openFormSession } from '../services/objectFormSession';
import type { ObjectFormSession, ObjectFormSource } from '../types/objectForm';

/** Reads the form's object once, and keeps a sync from replacing it until the screen closes. */
export function useObjectFormSession(source: ObjectFormSource): UseQueryResult<ObjectFormSession | null> {
  const { services } = useAccount();
  const { crypto } = usePlatform();
  const { language } = useFormat();
  const formId = useId();
  const [objectId] = useState(() => (source.mode === 'create' ? crypto.createUuid() : source.objectId));

  useEffect(() => {
    // A sign-out closes the database first, which ends every lock.
    return () => void services.objects.closeForEditing(objectId).catch(() => undefined);
  }, [objectId, services]);

  return useAccountQuery(['objectForm', formId], () => openFormSession(services, objectId, source, language), {
    staleTime: 'static',
  });
}
