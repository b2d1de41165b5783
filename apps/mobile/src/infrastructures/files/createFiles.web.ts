import type { Files } from '../../repositories/files';

export const createFiles = (): Files => ({
  choose: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(
          file
            ? { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) }
            : null,
        );
      };
      // Safari sends no event to an input that isn't in the page.
      document.body.append(input);
      input.click();
    }),
  loadExchange: () => import('@school-timetable/exchange'),
});
