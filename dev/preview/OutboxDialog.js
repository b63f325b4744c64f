import { useState, useSyncExternalStore } from 'react';
import { getOpenItem, subscribeToOutbox } from '../services/outbox';

const CONFIRM_VALUE = 'confirm';

// The stand-in for a PDF holds the HTML that a phone would render.
const isPdf = (file) => file.name.endsWith('.pdf');

function HtmlPage({ title, html }) {
  return <iframe title={title} sandbox="" srcDoc={html} />;
}

function FileContent({ file }) {
  if (file.name.endsWith('.png')) return <img alt={file.name} src={file.uri} />;
  if (isPdf(file) || file.name.endsWith('.html')) {
    return <HtmlPage title={file.name} html={file.content} />;
  }
  return <pre>{file.content}</pre>;
}

function Attachment({ file }) {
  const [isOpen, setIsOpen] = useState(/\.(pdf|png)$/.test(file.name));
  const downloadName = isPdf(file) ? `${file.name}.html` : file.name;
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
      <a aria-label={`Download ${file.name}`} href={file.uri} download={downloadName}>
        Download
      </a>
      {isOpen && <FileContent file={file} />}
    </li>
  );
}

const openAsModal = (dialog) => dialog?.showModal();

export default function OutboxDialog() {
  const item = useSyncExternalStore(subscribeToOutbox, getOpenItem);
  if (!item) return null;
  return (
    <dialog
      ref={openAsModal}
      className="outbox"
      aria-label={item.title}
      onClose={({ target }) => item.onClose(target.returnValue === CONFIRM_VALUE)}
    >
      <form method="dialog">
        <h2>{item.title}</h2>
        {item.confirmLabel && <button value={CONFIRM_VALUE}>{item.confirmLabel}</button>}
        <button>Close</button>
      </form>
      <p>A phone would open its own sheet with this content.</p>
      {item.subject && <h3>{item.subject}</h3>}
      {item.body && <pre>{item.body}</pre>}
      {item.html && <HtmlPage title="Printed page" html={item.html} />}
      <ul>
        {item.files.map((file) => (
          <Attachment key={file.uri} file={file} />
        ))}
      </ul>
    </dialog>
  );
}
