export default function stopServer() {
  globalThis.webServer?.close();
}
