/** Opens the browser's print dialog, which also saves as PDF. */
export async function printPage(html: string, name: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: name, hidden: true });
  // The page may open the dialog, but run no script.
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  // A browser names the PDF after the tab, not after the frame that it prints.
  const { title } = document;
  document.title = name;
  frame.contentWindow?.addEventListener('afterprint', () => {
    document.title = title;
    frame.remove();
  });
  frame.contentWindow?.print();
}
