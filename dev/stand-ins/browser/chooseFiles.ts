/** Opens the browser's file chooser. Gives nothing if it is cancelled. */
export function chooseFiles(options: Partial<Pick<HTMLInputElement, 'accept' | 'multiple'>>): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true }, options);
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  }).finally(() => input.remove());
}
