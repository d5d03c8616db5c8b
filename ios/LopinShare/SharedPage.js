/* global document */

// Safari runs this in the page being shared, and looks it up by this name.
// eslint-disable-next-line no-unused-vars
var ExtensionPreprocessingJS = {
  run(extension) {
    extension.completionFunction({
      url: document.URL,
      html: document.documentElement.outerHTML,
    });
  },
};
