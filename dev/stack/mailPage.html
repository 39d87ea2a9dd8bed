<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Flarepath sign-in code</title>
    <style>
      body {
        display: grid;
        place-content: center;
        min-height: 90vh;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
      h1 {
        font-size: 1.25rem;
      }
      output {
        font:
          700 4rem ui-monospace,
          monospace;
        letter-spacing: 0.1em;
        user-select: all;
      }
    </style>
  </head>
  <body>
    <h1>Latest sign-in code</h1>
    <output></output>
    <p>No code yet. Request one on the app's sign-in screen.</p>
    <script>
      async function showLatestCode() {
        const entry = await (await fetch('/latest')).json();
        if (!entry) return;
        const caption = `Sent to ${entry.email} at ${new Date(entry.receivedAt).toLocaleTimeString()}`;
        const output = document.querySelector('output');
        // Replacing unchanged text would clear the user's selection.
        if (output.textContent === entry.code) return;
        output.textContent = entry.code;
        document.querySelector('p').textContent = caption;
      }
      showLatestCode();
      setInterval(showLatestCode, 1000);
    </script>
  </body>
</html>
