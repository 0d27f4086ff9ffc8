const { useEffect, useImperativeHandle, useRef } = require('react');
const { View } = require('react-native');
const { createContext, runInContext } = require('node:vm');

/** Just enough of a browser to run the signature library's own page. */
function openPage(html, postMessage) {
  const listeners = [];
  const addEventListener = (type, listener) => listeners.push([type, listener]);
  const dispatchEvent = (event) => {
    for (const [type, listener] of listeners) if (type === event.type) listener(event);
  };
  function PointerEvent(type, { clientX = 0, clientY = 0, button = 0 } = {}) {
    Object.assign(this, { type, clientX, clientY, which: button + 1 });
  }
  const canvas = {
    addEventListener,
    style: {},
    getContext: () => new Proxy({}, { get: () => () => undefined }),
    getBoundingClientRect: () => ({ left: 0, top: 0 }),
    toDataURL: () => 'data:image/png;base64,AAAA',
  };
  const pad = { querySelector: (selector) => (selector === 'canvas' ? canvas : null) };
  const page = createContext({
    document: { addEventListener, dispatchEvent, getElementById: () => pad },
    ReactNativeWebView: { postMessage },
    ResizeObserver: class {
      observe() {}
    },
    PointerEvent,
    setTimeout,
    clearTimeout,
  });
  runInContext('window = self = globalThis', page);
  for (const [, script] of html.matchAll(/<script>(.*?)<\/script>/gs)) runInContext(script, page);
  return {
    run: (script) => runInContext(script, page),
    pointer: (type, at) => dispatchEvent(new PointerEvent(type, at)),
  };
}

/** Holds the page that was opened last. */
exports.shownPage = { current: null };

exports.WebView = function WebView({ ref, ...props }) {
  const latest = useRef(props);
  useEffect(() => void (latest.current = props));
  useImperativeHandle(ref, () => ({ injectJavaScript: (js) => exports.shownPage.current.run(js) }));
  useEffect(() => {
    const post = (data) => latest.current.onMessage({ nativeEvent: { data } });
    exports.shownPage.current = openPage(props.source.html, post);
    exports.shownPage.current.run(latest.current.injectedJavaScript ?? '');
    latest.current.onLoadEnd();
  }, [props.source.html]);
  return <View testID="web-view" {...props} />;
};
