<resources>
    <color name="accent">#8FA9FF</color>
    <color name="screen_background">#0F1216</color>
</resources>
