function createFakeSocket(url) {
  const socket = {
    url,
    sentFrames: [],
    isClosed: false,
    send: (text) => socket.sentFrames.push(JSON.parse(text)),
    close() {
      socket.isClosed = true;
    },
  };
  return socket;
}

/** Sockets that stay silent until a test plays the server. `emit…` acts on the latest socket. */
export function createFakeSocketConnector() {
  const sockets = [];
  return {
    openSocket(url) {
      sockets.push(createFakeSocket(url));
      return sockets.at(-1);
    },
    sockets,
    emitOpen: () => sockets.at(-1).onopen(),
    emitFrame: (frame) => sockets.at(-1).onmessage({ data: JSON.stringify(frame) }),
    emitClose: (code = 1006) => sockets.at(-1).onclose({ code }),
  };
}
