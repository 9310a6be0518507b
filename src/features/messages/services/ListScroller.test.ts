import { ListScroller } from './ListScroller';

function createScroller({ isFollowing = true, contentHeight = 1600 } = {}) {
  const scrollToEnd = jest.fn();
  const scroller = new ListScroller(isFollowing, false);
  Object.assign(scroller.list, {
    current: {
      getNativeScrollRef: () => ({ scrollToEnd }),
      getChildContainerDimensions: () => ({ height: contentHeight }),
      getWindowSize: () => ({ height: 600 }),
    },
  });

  function followsAnArrival() {
    scroller.noteNewContent();
    return scrollToEnd.mock.calls.length > 0;
  }
  return { scroller, followsAnArrival };
}

describe('with the keyboard open at the end of the list', () => {
  function openKeyboard() {
    const created = createScroller();
    created.scroller.noteScroll({ offset: 1000, end: 1000 });
    created.scroller.noteKeyboardInset(300);
    created.scroller.noteScroll({ offset: 1300, end: 1000 });
    return created;
  }

  it('stays put after a scroll up that is shorter than the keyboard', () => {
    const { scroller, followsAnArrival } = openKeyboard();
    scroller.noteScroll({ offset: 1100, end: 1000 });
    expect(followsAnArrival()).toBe(false);
  });

  it('still follows after the keyboard has closed', () => {
    const { scroller, followsAnArrival } = openKeyboard();
    scroller.noteScroll({ offset: 1000, end: 1000 });
    scroller.noteKeyboardInset(0);
    expect(followsAnArrival()).toBe(true);
  });
});

describe('after a jump', () => {
  it('follows in a conversation that fits the screen', () => {
    const { scroller, followsAnArrival } = createScroller({
      isFollowing: false,
      contentHeight: 200,
    });
    scroller.noteFirstLayout();
    expect(followsAnArrival()).toBe(true);
  });

  it('does not run on through newer pages', () => {
    const { scroller, followsAnArrival } = createScroller({ isFollowing: false });
    scroller.hasNewer = true;
    scroller.noteScroll({ offset: 1000, end: 1000 });
    expect(followsAnArrival()).toBe(false);
  });
});
