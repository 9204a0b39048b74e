<!-- Written by `npm run brand`. -->
<resources>
    <color name="brand">#40E0D0</color>
    <color name="brand_deep">#40E0D0</color>
    <color name="page">#101214</color>
</resources>
