import { Sheets } from './Sheets';

describe('closing a sheet', () => {
  it('waits until the modal has gone', async () => {
    const sheets = new Sheets();
    const afterwards = jest.fn();
    sheets.open('Menu');
    sheets.markOnScreen();

    const closing = sheets.close().then(afterwards);
    await Promise.resolve();
    expect(afterwards).not.toHaveBeenCalled();

    sheets.markHidden();
    await closing;
    expect(afterwards).toHaveBeenCalled();
  });

  it('does not wait when none is open', async () => {
    await expect(new Sheets().close()).resolves.toBeUndefined();
  });

  it('does not wait for one that never appeared', async () => {
    const sheets = new Sheets();
    sheets.open('Menu');
    await expect(sheets.close()).resolves.toBeUndefined();
  });
});

describe('a question in a sheet', () => {
  it('ends unanswered when another sheet replaces it', async () => {
    const sheets = new Sheets();
    const answer = sheets.ask(() => 'Sure?');
    sheets.open('Menu');
    await expect(answer).resolves.toBeUndefined();
  });

  it('goes with its host, so that the next member never sees it', async () => {
    const sheets = new Sheets();
    const detach = sheets.attach(jest.fn());
    const answer = sheets.ask(() => 'Sure?');
    const drawNext = jest.fn();

    detach();
    sheets.attach(drawNext);

    await expect(answer).resolves.toBeUndefined();
    expect(drawNext.mock.calls).toEqual([[null]]);
  });
});
