import { useState, useSyncExternalStore } from 'react';
import { getOpenItem, subscribeToOutbox } from '../services/outbox';

function Attachment({ file }) {
  const [isOpen, setIsOpen] = useState(false);
  const content = file.name.endsWith('.html') ? (
    <iframe title={file.name} sandbox="" srcDoc={file.text} />
  ) : (
    <pre>{file.text}</pre>
  );
  return (
    <li>
      <strong>{file.name}</strong>
      <button
        aria-label={`View ${file.name}`}
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        View
      </button>
      <a aria-label={`Download ${file.name}`} href={file.uri} download={file.name}>
        Download
      </a>
      {isOpen && content}
    </li>
  );
}

const openAsModal = (dialog) => dialog?.showModal();

export default function OutboxDialog() {
  const item = useSyncExternalStore(subscribeToOutbox, getOpenItem);
  if (!item) return null;
  return (
    <dialog ref={openAsModal} className="outbox" aria-label={item.title} onClose={item.onClose}>
      <form method="dialog">
        <h2>{item.title}</h2>
        <button>Close</button>
      </form>
      <p>A phone would open its own sheet with this content.</p>
      {item.subject && <h3>{item.subject}</h3>}
      {item.body && <pre>{item.body}</pre>}
      <ul>
        {item.files.map((file) => (
          <Attachment key={file.uri} file={file} />
        ))}
      </ul>
    </dialog>
  );
}
