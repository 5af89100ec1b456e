<resources>
    <color name="brand">#1447C4</color>
    <color name="page">#F5F7FB</color>
</resources>
