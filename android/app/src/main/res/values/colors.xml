<resources>
    <color name="brand">#27375A</color>
    <color name="primary">#27375A</color>
    <color name="background">#F4F6FA</color>
</resources>
