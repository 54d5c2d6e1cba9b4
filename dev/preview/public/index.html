<!doctype html>
<!-- The optional body tags are omitted because Expo appends the release entry's script to them. -->
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Rivelac</title>
  <link rel="icon" href="data:," />
  <link rel="stylesheet" href="/page.css" />
  <link rel="stylesheet" href="/shell.css" />
  <link rel="stylesheet" href="/vendor/maplibre/maplibre-gl.css" />

  <div id="root">
    <p class="loading">
      Loading Rivelac… The first build takes a minute or two.
    </p>
  </div>

  <script>
    // A wide window gets the shell, whose phone frame loads this page again at phone width.
    const wideWindow = matchMedia('(min-width: 760px)');
    const entry = wideWindow.matches ? 'shell/main' : 'main';

    const script = document.createElement('script');
    script.src = `/dev/preview/${entry}.bundle?platform=web&dev=true`;
    document.head.append(script);

    wideWindow.addEventListener('change', () => location.reload());
  </script>
</html>
