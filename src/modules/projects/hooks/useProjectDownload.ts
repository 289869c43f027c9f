import { useEffect, useRef, useState } from 'react';

import type { Basemap } from '../../../services/api';
import { useAccount } from '../../../store/hooks';
import type { DownloadProgress } from '../services/ProjectDownloadService';

export type DownloadState =
  | { status: 'ready' | 'cancelled' | 'done' }
  | { status: 'running'; progress: DownloadProgress }
  | { status: 'failed'; error: unknown };

/** Runs one download at a time, and cancels it when the screen closes. */
export function useProjectDownload(projectId: string) {
  const { projectDownloads } = useAccount().services;
  const [state, setState] = useState<DownloadState>({ status: 'ready' });
  const abortControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function startDownload(basemap: Basemap, zoomMax: number): Promise<void> {
    if (abortControllerRef.current) return;
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    try {
      await projectDownloads.download(projectId, {
        basemap,
        zoomMax,
        signal: abortController.signal,
        onProgress: (progress) => setState({ status: 'running', progress }),
      });
      setState({ status: 'done' });
    } catch (error) {
      setState(abortController.signal.aborted ? { status: 'cancelled' } : { status: 'failed', error });
    } finally {
      abortControllerRef.current = null;
    }
  }

  return { state, startDownload, cancelDownload: () => abortControllerRef.current?.abort() };
}
