import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type Schemas, unwrap, useApi } from '@/api';
import { useDevice } from '@/device';
import { useCurrentLeague } from '@/features/shell';

export type ExportKind = Schemas['ExportKind'];

function getAttachmentFileName({ headers }: Response): string {
  const disposition = headers.get('Content-Disposition');
  const fileName = disposition?.match(/filename="([^"]+)"/)?.[1];
  if (fileName === undefined)
    throw new Error(`Content-Disposition has no filename: ${disposition}`);
  return fileName;
}

/** Downloads a CSV file of the season `seasonId` and opens the share sheet with it. */
export function useExportMutation(seasonId: string): UseMutationResult<void, Error, ExportKind> {
  const api = useApi();
  const leagueId = useCurrentLeague().id;
  const { shareCsv } = useDevice();
  return useMutation({
    mutationFn: async (kind) => {
      const request = api.GET('/export/{kind}', {
        params: { path: { kind }, query: { leagueId, seasonId } },
        parseAs: 'arrayBuffer',
      });
      const content = await unwrap(request);
      const { response } = await request;
      await shareCsv(getAttachmentFileName(response), content);
    },
    meta: { skipInvalidation: true },
  });
}
