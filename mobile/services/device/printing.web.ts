import { opacity, palette, radius } from '@/styles/tokens';
import { Failure } from '@/utils/failure';

const TAB_STYLE = `
  button { display: block; min-height: 44px; margin-bottom: 12px; padding: 0 16px; font: 600 16px system-ui, sans-serif;
    color: ${palette.card}; background: ${palette.teal}; border: 0; border-radius: ${radius.sm}px }
  button:active { opacity: ${opacity.pressed} }
  @media screen {
    table:has(thead) { display: block; overflow-x: auto }
    thead th { overflow-wrap: normal }
    tbody th { width: 35% }
  }
  @media print { button { display: none } }`;

async function printInFrame(html: string, name: string): Promise<void> {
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

/** The tab inherits the app's content security policy, so no script that is written into it runs. */
async function openInTab(load: () => Promise<string>, name: string): Promise<void> {
  // A pop-up blocker lets a tab open only straight after the tap, so it opens before the page is fetched.
  const tab = window.open();
  if (!tab)
    throw new Failure('refused', 'Your browser blocked the new tab. Allow pop-ups for this site, then try again.');
  tab.document.write('<meta name="viewport" content="width=device-width"><p style="font-family: system-ui">Loading…');
  tab.document.close();
  const html = await load().catch((error: unknown) => {
    tab.close();
    throw error;
  });
  if (tab.closed) return;

  const page = tab.document;
  page.write(html);
  page.close();
  page.title = name;
  page.head.append(Object.assign(page.createElement('style'), { textContent: TAB_STYLE }));
  page.body.prepend(
    Object.assign(page.createElement('button'), { textContent: 'Print or save as PDF', onclick: () => tab.print() }),
  );
}

/** Leads to the browser's print dialog, which also saves as PDF. Asked to print a frame, some phones print the app. */
export async function printPage(load: () => Promise<string>, name: string): Promise<void> {
  if (window.matchMedia('(pointer: coarse)').matches) await openInTab(load, name);
  else await printInFrame(await load(), name);
}
