import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAccountConnection } from '@/api/useAccountConnection';
import { Notice } from '@/components/Notice';
import { API_ERROR_COPY, getErrorCode } from '@/copy/errors';
import { useDatabase } from '@/providers/session';

export function TodayNotices(): ReactElement {
  const { corruptNames } = useDatabase();
  const hasCorruptEntry = useStore(corruptNames).length > 0;
  const connection = useAccountConnection();
  return (
    <>
      {hasCorruptEntry && (
        <Notice
          tone="warning"
          icon="warning"
          title="Some saved data was damaged"
          message="We kept a copy of it and opened everything else."
          action={{ label: 'OK', onPress: () => corruptNames.setState([], true) }}
        />
      )}
      {getErrorCode(connection.error) === 'signInRefused' && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={API_ERROR_COPY.signInRefused.title}
          message="Routines still work. Scans and the coach need a connection to Basin."
          action={{ label: 'Retry', onPress: () => void connection.refetch() }}
        />
      )}
    </>
  );
}
