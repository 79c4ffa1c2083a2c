{% include "unfold/forms/helpers/toolbar.html" %}

<div class="rich-text-editor max-w-4xl relative">
    <input type="hidden" name="{{ widget.name }}" value="{{ widget.value }}" data-rich-text-value>
    <trix-editor{% include "django/forms/widgets/attrs.html" %}></trix-editor>
    <p role="alert" class="mt-2 text-red-600 dark:text-red-500"></p>

    <dialog aria-label="Table" class="bg-white p-6 rounded-default shadow-lg dark:bg-base-900 dark:text-base-200">
        <label class="flex flex-col gap-2">
            <span class="font-semibold">Table</span>
            <span>
                Paste cells from a spreadsheet, or type one row a line with | between the cells.
                The first row holds the headings.
            </span>
            <textarea rows="8" placeholder="Day | Opens | Closes" class="border border-base-200 p-3 rounded-default w-full dark:border-base-700"></textarea>
        </label>
        <div class="flex gap-2 justify-end mt-4">
            <button type="button" data-table-cancel class="border border-base-200 cursor-pointer font-medium px-3 py-2 rounded-default dark:border-base-700">Cancel</button>
            <button type="button" data-table-confirm class="bg-primary-600 cursor-pointer font-medium px-3 py-2 rounded-default text-white">Done</button>
        </div>
    </dialog>
</div>
