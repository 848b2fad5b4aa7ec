<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hereabouts mailbox</title>
    <style>
      :root {
        color-scheme: light dark;
      }
      body {
        max-width: 44rem;
        margin: 2rem auto;
        padding: 0 1rem;
        font: 1rem/1.5 system-ui;
      }
      article {
        margin: 1rem 0;
        padding: 0 1rem 1rem;
        border: 1px solid #8886;
        border-radius: 0.75rem;
      }
      h2 {
        margin-bottom: 0;
        font-size: 1.15rem;
      }
      pre {
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      iframe {
        width: 100%;
        height: 34rem;
        border: 0;
      }
    </style>
  </head>
  <body>
    <h1>Hereabouts mailbox</h1>
    <p>Every email that the development server sends arrives here. <a href="">Check for new email</a></p>
    <form method="post" action="/deliver">
      <label>Deliver the reminders due at <input type="datetime-local" name="at" required /> London time</label>
      <button>Deliver</button>
    </form>
    {{range .}}
    <article>
      <h2>{{.Subject}}</h2>
      <small>To {{.To}} at {{.ReceivedAt.Format "15:04:05"}} London time</small>
      <pre>{{.Text}}</pre>
      <details>
        <summary>HTML version</summary>
        <iframe title="HTML version" loading="lazy" sandbox="allow-top-navigation" srcdoc="{{.HTML}}"></iframe>
      </details>
    </article>
    {{else}}
    <p>No email yet. Ask for a sign-in code in the app.</p>
    {{end}}
  </body>
</html>
