import { Script } from "node:vm";
import { Component } from "react";
import { View } from "react-native";

/**
 * Stands for the WebView that holds tentap's page. It runs the script that sets the page up, keeps
 * the document as HTML, and speaks the page's messages. Everything in it counts as selected.
 */
export default class EditorPage extends Component {
  state = { html: "" };

  componentDidMount() {
    const window = {};
    new Script(this.props.injectedJavaScriptBeforeContentLoaded).runInNewContext({ window });
    // On a phone, a fault in either of these leaves the page blank or unstyled.
    JSON.parse(window.bridgeExtensionConfigMap);
    new Script(this.props.injectedJavaScript);

    this.loading = setImmediate(() => {
      this.props.onLoad({ nativeEvent: {} });
      this.setState({ html: window.initialContent ?? "", isLoaded: true }, () =>
        this.tell("editor-ready"),
      );
    });
  }

  componentWillUnmount() {
    clearImmediate(this.loading);
  }

  tell = (type, payload) =>
    this.props.onMessage({ nativeEvent: { data: JSON.stringify({ type, payload }) } });

  edit = (html) =>
    this.setState({ html }, () => {
      this.tell("stateUpdate", { isBoldActive: html.includes("<strong>"), canSetLink: true });
      this.tell("content-update");
    });

  wrapText = (open, close) =>
    this.edit(this.state.html.replace(/>([^<]+)</g, `>${open}$1${close}<`));

  actions = {
    "get-html": ({ messageId }) =>
      this.tell("send-html-back", { messageId, content: this.state.html }),
    "toggle-bold": () => this.wrapText("<strong>", "</strong>"),
    "set-link": (address) => this.wrapText(`<a href="${address}">`, "</a>"),
    "set-image": (address) => this.edit(`${this.state.html}<img src="${address}">`),
  };

  postMessage(message) {
    const { type, payload } = JSON.parse(message).payload;
    // Messages cross to the page, and are never answered within the call.
    Promise.resolve().then(() => this.actions[type]?.(payload));
  }

  injectJavaScript() {}

  requestFocus() {}

  render() {
    if (!this.state.isLoaded) return null;
    return (
      <View
        accessibilityLabel={this.props.accessibilityLabel}
        accessibilityValue={{ text: this.state.html }}
        onEdit={this.edit}
      />
    );
  }
}
