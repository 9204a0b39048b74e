<!-- Written by `npm run brand`. -->
<resources>
    <color name="brand">#40E0D0</color>
    <color name="brand_deep">#006B6B</color>
    <color name="page">#FFFFFF</color>
</resources>
