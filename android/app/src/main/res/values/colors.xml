<resources>
    <color name="page">#0C112E</color>
    <color name="action">#B0C6FF</color>
</resources>
