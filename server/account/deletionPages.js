import escapeHtml from 'escape-html';

const STYLE = `
  :root { color-scheme: light dark; --page: #fff; --text: #14201f; --action: #00696b; --caution: #7d4e00; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0e1514; --text: #e2ebea; --action: #66d4d3; --caution: #f3c268; }
  }
  body { margin: 0; background: var(--page); color: var(--text); font: 1.0625rem/1.5 system-ui, sans-serif; }
  main { max-width: 28rem; margin: auto; padding: 2rem 1.25rem; overflow-wrap: anywhere; }
  header, a { color: var(--action); font-weight: 700; }
  a { display: inline-block; padding: 0.75rem 0; }
  h1 { margin: 0.25rem 0 1rem; font-size: 1.75rem; line-height: 1.2; }
  label { display: block; margin: 1.5rem 0 0.25rem; font-weight: 700; }
  input, button { box-sizing: border-box; width: 100%; min-height: 3rem; padding: 0.5rem 1rem; font: inherit; }
  input { border: 1px solid; border-radius: 0.75rem; background: none; color: inherit; }
  button { margin-top: 1rem; border: 0; border-radius: 1.5rem; background: var(--action); color: var(--page); }
  button, #problem { font-weight: 700; }
  #problem { margin: 0.5rem 0 0; color: var(--caution); }`;

const BILLING_NOTE = `<p><strong>Deleting an account doesn't cancel a subscription.</strong>
  Cancel it in the App Store or Google Play, or the store will keep billing you.</p>`;

function page(title, content) {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} · Penlight</title>
  <link rel="icon" href="data:,">
  <style>${STYLE}</style>
</head>
<body><main><header>Penlight</header><h1>${title}</h1>${content}</main></body>
</html>`;
}

export function askForEmailPage({email = '', problem = ''} = {}) {
  return page(
    'Delete your account',
    `<p>This removes your account, passkeys, synced templates, credentials, CE log, rhythm history, friends and
      listings from our server. It can't be undone. Patient data was never on the server.</p>
    ${BILLING_NOTE}
    <form method="post">
      <label for="email">Email</label>
      <input id="email" name="email" type="email" autocomplete="email" required aria-describedby="problem"
        value="${escapeHtml(email)}">
      <p id="problem" role="alert">${escapeHtml(problem)}</p>
      <button>Email me a code</button>
    </form>`,
  );
}

export function askForCodePage({email, problem = ''}) {
  return page(
    'Enter your code',
    `<p>We sent a 6-digit code to <strong>${escapeHtml(email)}</strong>. Entering it deletes the account for good.</p>
    <form method="post">
      <input name="email" type="hidden" value="${escapeHtml(email)}">
      <label for="code">Code</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required aria-describedby="problem">
      <p id="problem" role="alert">${escapeHtml(problem)}</p>
      <button>Delete my account</button>
    </form>
    <a href="delete-account">Ask for a new code</a>`,
  );
}

export function deletedPage() {
  return page(
    'Account deleted',
    `<p>Your records are gone from our server. To remove what is on a phone, uninstall the app.</p>${BILLING_NOTE}`,
  );
}

export function noAccountPage({email}) {
  return page(
    'No account found',
    `<p><strong>${escapeHtml(email)}</strong> has no Penlight account, so nothing was deleted.</p>
    <a href="delete-account">Try another address</a>`,
  );
}
