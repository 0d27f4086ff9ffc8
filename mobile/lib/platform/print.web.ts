let frame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog, which offers "Save as PDF". */
export async function printPage(html: string, name: string): Promise<void> {
  // Some browsers print after `print()` returns, so a frame stays until the next replaces it.
  frame?.remove();
  const page = (frame = document.createElement('iframe'));
  Object.assign(page, { title: name, tabIndex: -1, ariaHidden: 'true', srcdoc: html });
  page.sandbox.add('allow-same-origin', 'allow-modals');
  page.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise((loaded) => {
    page.onload = loaded;
    document.body.append(page);
  });
  page.contentWindow?.print();
}
