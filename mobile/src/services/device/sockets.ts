import type { Sockets } from '../sockets';

export const deviceSockets: Sockets = {
  openSocket({ url, firstMessage, onMessage, onClose }) {
    const socket = new WebSocket(url);
    socket.onopen = () => socket.send(firstMessage);
    socket.onmessage = (event) => onMessage(String(event.data));
    socket.onclose = (event) => onClose(event.code);
    return () => {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    };
  },
};
