/** A file of `assets/bundled`, which is served at the root. */
export async function readBundledAsset(path: string): Promise<ArrayBuffer> {
  const response = await fetch(`/${path}`);
  if (!response.ok) throw new Error(`${path} could not be loaded (HTTP ${response.status})`);
  return response.arrayBuffer();
}
