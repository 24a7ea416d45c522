import { Asset } from 'expo-asset';

/** The text of a file that ships with the app, and so is in the offline copy. */
export async function readAsset(module: number): Promise<string> {
  // eslint-disable-next-line no-restricted-globals -- one of the app's own files, and the request holds no query
  const response = await fetch(Asset.fromModule(module).uri);
  if (!response.ok) throw new Error('The list of towns could not be read');
  return response.text();
}
