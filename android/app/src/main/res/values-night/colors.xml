<resources>
    <color name="primary">#B9CBF5</color>
    <color name="background">#0F1524</color>
</resources>
