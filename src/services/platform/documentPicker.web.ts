import { checkFileSize, type PickedFile } from './pickedFile';

export async function pickTextFile(maxBytes: number): Promise<PickedFile | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return undefined;
  checkFileSize(file.name, file.size, maxBytes);
  return { name: file.name, text: await file.text() };
}
