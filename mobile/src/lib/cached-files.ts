import { Directory, File, Paths } from 'expo-file-system';

const SHARED = 'shared';
/** Where Expo's modules leave their copies. The rest of the cache holds fonts that are in use. */
const COPIES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];
const NOT_A_NAME = /[/\\]|^\.*$/g;

function deleteFolder(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** The place for a file that goes to the share sheet. It stays until the next, since the chosen app may read it later. */
export function fileToShare(name: string): File {
  deleteFolder(SHARED);
  const folder = new Directory(Paths.cache, SHARED);
  folder.create();
  // Given a name, the library leaves [ ] ^ and | as they are, and Android refuses such an address.
  return new File(`${folder.uri}/${encodeURIComponent(name.replace(NOT_A_NAME, '_'))}`);
}

/** Deletes every file that the user has shared or picked. */
export async function wipeCachedFiles(): Promise<void> {
  for (const name of [SHARED, ...COPIES]) deleteFolder(name);
}
