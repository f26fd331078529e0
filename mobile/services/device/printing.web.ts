/** Opens the browser's print dialog, which also saves as PDF. */
export async function printPage(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: 'Record', hidden: true });
  // The page may open the dialog, but run no script.
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}
