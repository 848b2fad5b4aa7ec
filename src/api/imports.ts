import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { PickedFile } from '../services/types';

import { useApi } from './ApiContext';
import { createUploadOptions, readData } from './client';
import { useEditorKey } from './editor';
import { hasStatus, isTransientError } from './errors';
import type { Schemas } from './types';

export type ImportSubject = Schemas['ImportSubject'];
export type ImportOptions = Schemas['ImportOptions'];
export type ImportReport = Schemas['ImportReport'];
export type ImportProgress = Schemas['ImportProgress'];

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

const PROGRESS_INTERVAL_MS = 700;
const PROGRESS_SCOPE = 'importProgress';

type ImportRun =
  | { phase: 'idle' }
  | { phase: 'applying'; progress?: ImportProgress }
  | { phase: 'applied'; report: ImportReport }
  | { phase: 'failed'; error: unknown };

export function useImportUpload() {
  const api = useApi();
  return useMutation({
    gcTime: 0,
    mutationFn: async ({ subject, file }: { subject: ImportSubject; file: PickedFile }) =>
      readData(
        api.POST('/editor/imports', {
          ...createUploadOptions(await file.readBytes()),
          params: { query: { subject, fileName: file.name } },
        }),
      ),
  });
}

/** Keeps the previous report while the one for changed `options` loads. */
export function useImportPreview(id: string, options: ImportOptions) {
  const api = useApi();
  return useQuery({
    queryKey: useEditorKey(['importPreview', id, options]),
    queryFn: ({ signal }) =>
      readData(
        api.POST('/editor/imports/{id}/preview', {
          params: { path: { id } },
          body: options,
          signal,
        }),
      ),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** The server may still be applying after such an error, or may already have finished. */
export function isOutcomeUnknown(error: unknown): boolean {
  return isTransientError(error) || hasStatus(error, 409);
}

function isApplying(progress: ImportProgress | undefined): boolean {
  return progress === undefined || progress.state === 'applying';
}

/** Applies an upload. When the response is lost, it polls the progress until the outcome is known. */
export function useImportRun(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { id } };
  const invalidateCatalog = () =>
    void queryClient.invalidateQueries({
      predicate: ({ queryKey }) => !queryKey.includes(PROGRESS_SCOPE),
    });

  const request = useMutation({
    mutationFn: (body: ImportOptions) =>
      readData(api.POST('/editor/imports/{id}/apply', { params, body })),
    onSuccess: invalidateCatalog,
  });
  const isRecovering = isOutcomeUnknown(request.error);

  const progress = useQuery({
    // A state read before the request failed, or during an earlier attempt, is not its outcome.
    queryKey: useEditorKey([PROGRESS_SCOPE, id, request.submittedAt, isRecovering]),
    queryFn: async ({ signal }) => {
      const latest = await readData(api.GET('/editor/imports/{id}', { params, signal }));
      if (latest.report) invalidateCatalog();
      return latest;
    },
    enabled: request.isPending || isRecovering,
    refetchInterval: ({ state }) =>
      request.isPending || isApplying(state.data) ? PROGRESS_INTERVAL_MS : false,
    retry: false,
    gcTime: 0,
  });

  function getRun(): ImportRun {
    const report = request.data ?? progress.data?.report;
    if (report) return { phase: 'applied', report };
    if (request.isIdle) return { phase: 'idle' };
    const isProgressRefused = progress.isError && !isTransientError(progress.error);
    if (request.isPending || (isRecovering && isApplying(progress.data) && !isProgressRefused)) {
      return { phase: 'applying', progress: progress.data };
    }
    return { phase: 'failed', error: progress.error ?? request.error };
  }

  return { run: getRun(), applyImport: request.mutateAsync };
}
