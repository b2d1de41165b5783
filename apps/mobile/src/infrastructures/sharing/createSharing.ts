import { Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';

import { type HandOver, MEDIA_TYPES, type OutgoingFile, type Sharing } from '../../repositories/sharing';
import { toBase64 } from './toBase64';

const addressOf = ({ bytes }: OutgoingFile, type: string): string => `data:${type};base64,${toBase64(bytes)}`;

const underWholeNames = (files: readonly OutgoingFile[]): ShareOptions => ({
  urls: files.map((file) => addressOf(file, MEDIA_TYPES[file.kind])),
  filenames: files.map(({ name, kind }) => `${name}.${kind}`),
});

const shareOnIos: HandOver = async (files) => {
  const { success } = await Share.open({ ...underWholeNames(files), failOnCancel: false });
  return success ? 'done' : 'cancelled';
};

const saveOnIos: HandOver = async (files) => {
  try {
    // The library takes the extension from the address's subtype, and makes it "png" if that is not one word.
    const urls = files.map((file) => addressOf(file, `application/${file.kind}`));
    await Share.open({ urls, filenames: files.map(({ name }) => name), saveToFiles: true, failOnCancel: false });
    return 'done';
  } catch (error) {
    // Leaving the Files picker rejects, whatever `failOnCancel` says.
    if ((error as { code?: string } | null)?.code === 'CANCELLED') return 'cancelled';
    throw error;
  }
};

const shareOnAndroid: HandOver = async (files) => {
  const [first] = files as [OutgoingFile];
  const type = MEDIA_TYPES[first.kind];
  // More apps take one file than a list of one. The library then adds the extension, which for JSON needs Android 10.
  const isSingle = files.length === 1 && first.kind !== 'json';
  const { success } = await Share.open({
    ...(isSingle ? { url: addressOf(first, type), filename: first.name } : underWholeNames(files)),
    type,
    // The file provider covers the private cache, and not the external one.
    useInternalStorage: true,
    failOnCancel: false,
  });
  // Most apps take the file and set no result, which Android reports as a cancel.
  return success ? 'done' : 'unknown';
};

export const createSharing = (): Sharing =>
  Platform.OS === 'ios' ? { share: shareOnIos, save: saveOnIos } : { share: shareOnAndroid, save: null };
