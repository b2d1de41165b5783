/** By the file's extension. */
export const MEDIA_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
  json: 'application/json',
};

/** `name` comes from `fileNameOf`, and has no extension. */
export type OutgoingFile = { name: string; kind: keyof typeof MEDIA_TYPES; bytes: Uint8Array };

/** `unknown`: the sheet has closed, and the system does not say whether the files were taken. */
export type HandOverOutcome = 'done' | 'cancelled' | 'unknown';

/** Takes files of one kind, with different names. `together` names the archive, where several have to go as one. */
export type HandOver = (files: readonly OutgoingFile[], together?: string) => Promise<HandOverOutcome>;

/** `save` is null where saving is a choice in the share sheet. */
export type Sharing = { share: HandOver; save: HandOver | null };
