<link rel="stylesheet" href="/vendor/maplibre/maplibre-gl.css" />
<style>
  #storybook-root {
    display: flex;
    height: 100vh;
    overflow: hidden;
  }

  * {
    outline: none;
    scrollbar-width: none;
  }
</style>
